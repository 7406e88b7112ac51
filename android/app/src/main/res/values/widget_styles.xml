<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WidgetCard">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
    </style>

    <style name="WidgetPreviewCard" parent="WidgetCard">
        <item name="android:orientation">vertical</item>
        <item name="android:paddingHorizontal">16dp</item>
        <item name="android:paddingVertical">14dp</item>
    </style>

    <style name="WidgetBadge">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
    </style>

    <style name="WidgetIconCircle">
        <item name="android:layout_width">34dp</item>
        <item name="android:layout_height">34dp</item>
        <item name="android:importantForAccessibility">no</item>
    </style>

    <style name="WidgetIcon" parent="WidgetIconCircle">
        <item name="android:padding">8dp</item>
    </style>

    <style name="WidgetPreviewIcon" parent="WidgetIcon">
        <item name="android:background">@drawable/widget_icon_circle</item>
    </style>

    <style name="WidgetText">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@android:color/white</item>
        <item name="android:textSize">14sp</item>
    </style>

    <style name="WidgetLabel" parent="WidgetText">
        <item name="android:layout_height">18sp</item>
        <item name="android:autoSizeMaxTextSize">14sp</item>
        <item name="android:autoSizeMinTextSize">11dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:gravity">center_vertical</item>
    </style>

    <style name="WidgetValue" parent="WidgetLabel">
        <item name="android:layout_height">34dp</item>
        <item name="android:autoSizeMaxTextSize">28dp</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>
