<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:baselineAligned="false"
    android:orientation="horizontal">

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:clipToPadding="false"
        android:gravity="center_vertical"
        android:orientation="vertical"
        android:paddingHorizontal="16dp"
        android:paddingVertical="14dp">

        <FrameLayout android:id="@+id/widget_badge" style="@style/WidgetBadge">
            <ImageView
                android:id="@+id/widget_icon_circle"
                style="@style/WidgetIconCircle"
                android:src="@drawable/widget_icon_circle" />
            <ImageView android:id="@+id/widget_icon" style="@style/WidgetIcon" />
        </FrameLayout>

        <TextView android:id="@+id/widget_title" style="@style/WidgetLabel" />
        <TextView android:id="@+id/widget_value" style="@style/WidgetValue" />
        <TextView android:id="@+id/widget_caption" style="@style/WidgetLabel" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/widget_rows"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_marginVertical="10dp"
        android:layout_marginEnd="10dp"
        android:layout_weight="1"
        android:background="@drawable/widget_tile"
        android:gravity="center_vertical"
        android:orientation="vertical"
        android:paddingHorizontal="14dp"
        android:visibility="gone" />

    <ImageView
        android:id="@+id/widget_watermark"
        android:layout_width="144dp"
        android:layout_height="match_parent"
        android:alpha="0.22"
        android:importantForAccessibility="no"
        android:padding="20dp"
        android:scaleType="fitCenter"
        android:src="@drawable/brand_mark"
        android:visibility="gone" />
</LinearLayout>
