<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_box_description"
    android:initialLayout="@layout/widget"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:minResizeHeight="48dp"
    android:previewImage="@drawable/widget_preview"
    android:previewLayout="@layout/widget_box_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen" />
