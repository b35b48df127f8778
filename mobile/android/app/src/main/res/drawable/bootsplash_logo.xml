<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="94" android:translateY="94">
        <path
            android:fillColor="@color/banner_accent"
            android:pathData="M30,0 H70 A30,30 0 0 1 100,30 V70 A30,30 0 0 1 70,100 H30 A30,30 0 0 1 0,70 V30 A30,30 0 0 1 30,0 Z" />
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
