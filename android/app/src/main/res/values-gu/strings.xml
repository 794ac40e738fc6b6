<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">દીવો</string>
    <string name="today_widget_name">આજે</string>
    <string name="today_widget_description">રોજ, માહ અને ગેહ, સાથે તે દિવસનો તહેવાર</string>
    <string name="events_widget_name">પ્રસંગો</string>
    <string name="events_widget_description">તમારા આવતા જન્મદિવસ, સાલગ્રેહ અને મરહુમોની યાદના દિવસો</string>
    <string name="widget_loading">ખૂલે છે…</string>
</resources>
