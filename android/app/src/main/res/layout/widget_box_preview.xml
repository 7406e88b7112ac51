<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android" style="@style/WidgetPreviewCard">
    <FrameLayout style="@style/WidgetBadge">
        <ImageView style="@style/WidgetPreviewIcon" android:src="@drawable/ic_box" />
    </FrameLayout>
    <TextView style="@style/WidgetLabel" android:text="@string/widget_box_name" />
    <TextView style="@style/WidgetValue" android:text="@string/widget_box_preview_value" />
    <TextView style="@style/WidgetLabel" android:text="@string/widget_box_preview_caption" />
</LinearLayout>
