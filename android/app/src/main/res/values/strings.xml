<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Home Dinner Sharing</string>
    <string name="title_activity_main">Home Dinner</string>
    <string name="package_name">app.homedinnersharing</string>
    <string name="custom_url_scheme">app.homedinnersharing</string>
</resources>
