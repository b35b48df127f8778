<?xml version="1.0" encoding="utf-8"?>
<!-- The initial content is the state without a job, which the widget picker also shows. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="16dp">

    <TextView
        android:id="@+id/widget_caption"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:letterSpacing="0.07"
        android:text="@string/app_name"
        android:textAllCaps="true"
        android:textColor="@color/banner_accent"
        android:textSize="11sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_marginTop="4dp"
        android:layout_weight="1"
        android:maxLines="2"
        android:text="@string/countdown_no_job"
        android:textSize="17sp"
        android:textStyle="bold" />

    <Chronometer
        android:id="@+id/widget_chronometer"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="40dp"
        android:autoSizeMaxTextSize="32sp"
        android:autoSizeTextType="uniform"
        android:gravity="center_vertical"
        android:textStyle="bold"
        android:visibility="gone" />

    <TextView
        android:id="@+id/widget_hint"
        style="@style/WidgetText"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:maxLines="2"
        android:text="@string/countdown_idle_hint"
        android:textColor="@color/banner_text_secondary"
        android:textSize="13sp" />
</LinearLayout>
