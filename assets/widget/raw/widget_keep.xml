<?xml version="1.0" encoding="utf-8"?>
<!-- The widget looks its drawables up by name, so the resource shrinker finds no reference. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/widget_*" />
