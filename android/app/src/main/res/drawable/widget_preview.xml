<?xml version="1.0" encoding="utf-8"?>
<!-- The picker image on Android 11, which does not support previewLayout. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:width="150dp" android:height="150dp" android:drawable="@drawable/widget_background" android:gravity="fill" />
    <item android:width="72dp" android:height="72dp" android:drawable="@drawable/brand_mark" android:gravity="center" />
</layer-list>
