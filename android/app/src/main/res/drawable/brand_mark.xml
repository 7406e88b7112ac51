<?xml version="1.0" encoding="utf-8"?>
<!-- createReminderService.ts refers to this drawable by name, as the notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:pathData="M57.29 8.64A42 42 0 0 1 77.76 18.48M86.89 29.91A42 42 0 0 1 91.95 52.06M88.70 66.31A42 42 0 0 1 74.55 84.08M61.38 90.43A42 42 0 0 1 38.66 90.44M25.48 84.10A42 42 0 0 1 11.31 66.35"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="9" />
    <path
        android:pathData="M8.05 52.09A42 42 0 0 1 13.10 29.95M22.21 18.51A42 42 0 0 1 42.67 8.64"
        android:strokeAlpha="0.35"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="9" />
    <group android:pivotX="50" android:pivotY="50" android:rotation="-45">
        <path
            android:pathData="M38 39H62a11 11 0 0 1 0 22H38a11 11 0 0 1 0-22z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M50 39H38a11 11 0 0 0 0 22h12z" />
    </group>
</vector>
