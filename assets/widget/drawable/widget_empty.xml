<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M4,17 C5.5,15.5 6,14 6,11 C6,6.5 9,4.5 12,2.5 C15,4.5 18,6.5 18,11 C18,14 18.5,15.5 20,17 Z M10.5,21 H13.5"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
