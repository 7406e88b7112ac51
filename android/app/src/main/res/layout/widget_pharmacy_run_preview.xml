<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android" style="@style/WidgetPreviewCard">
    <FrameLayout style="@style/WidgetBadge">
        <ImageView style="@style/WidgetPreviewIcon" android:src="@drawable/ic_pharmacy_run" />
    </FrameLayout>
    <TextView style="@style/WidgetLabel" android:text="@string/widget_pharmacy_run_name" />
    <TextView style="@style/WidgetValue" android:text="@string/widget_pharmacy_run_preview_value" />
    <TextView style="@style/WidgetLabel" android:text="@string/widget_pharmacy_run_preview_caption" />
</LinearLayout>
