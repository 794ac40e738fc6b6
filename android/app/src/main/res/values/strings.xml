<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Divo</string>
    <string name="today_widget_name">Today</string>
    <string name="today_widget_description">The Roj, Mah and Geh, with the day’s festival</string>
    <string name="events_widget_name">Events</string>
    <string name="events_widget_description">Your next birthdays, anniversaries and remembrance days</string>
    <string name="widget_loading">Loading…</string>
</resources>
