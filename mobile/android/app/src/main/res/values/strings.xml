<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Cuelight</string>

    <string name="channel_alarms">Alarms</string>
    <string name="channel_vibrating_alarms">Vibrate-only alarms</string>
    <string name="channel_reminders">Reminders before the day</string>
    <string name="channel_countdown">Lock Screen countdown</string>

    <string name="timer_widget_name">Countdown</string>
    <string name="timer_widget_description">What’s next, and how long until it starts.</string>
    <string name="list_widget_name">Coming up</string>
    <string name="list_widget_description">The next four times on your run sheet.</string>

    <string name="countdown_next">Next · %1$s</string>
    <string name="countdown_now">Now · %1$s</string>
    <string name="countdown_today">Today</string>
    <string name="countdown_next_job">Next job</string>
    <string name="countdown_no_job">No job today</string>
    <string name="countdown_idle_hint">Your countdown starts on the day.</string>
</resources>
