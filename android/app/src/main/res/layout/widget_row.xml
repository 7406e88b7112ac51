<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:orientation="vertical"
    android:paddingVertical="4dp">

    <TextView android:id="@+id/widget_row_label" style="@style/WidgetText" android:textStyle="bold" />
    <TextView android:id="@+id/widget_row_value" style="@style/WidgetText" android:textSize="12sp" />
</LinearLayout>
