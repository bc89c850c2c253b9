<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M0,12 A12,12 0 1 0 24,12 A12,12 0 1 0 0,12 Z"
    android:fillColor="#FFFFFF" />
</vector>
