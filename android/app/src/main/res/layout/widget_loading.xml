<?xml version="1.0" encoding="utf-8"?>
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/divo_background"
    android:gravity="center"
    android:text="@string/widget_loading"
    android:textColor="@color/divo_brand"
    android:textSize="17sp" />
