<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path
            android:pathData="M67.8,33.9 A24,24 0 1 0 67.8,66.1"
            android:strokeColor="@color/logo_ring"
            android:strokeLineCap="round"
            android:strokeWidth="8.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M40.7,50 A9.3,9.3 0 1 0 59.3,50 A9.3,9.3 0 1 0 40.7,50 Z" />
    </group>
</vector>
