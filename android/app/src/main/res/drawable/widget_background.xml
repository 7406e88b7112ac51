<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="28dp" />
    <gradient
        android:angle="315"
        android:centerColor="@color/brand_center"
        android:endColor="@color/brand_end"
        android:startColor="@color/brand_start" />
</shape>
