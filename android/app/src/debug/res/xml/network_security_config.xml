<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds may reach a demo server through `adb reverse`. Everything else needs HTTPS. -->
<network-security-config>
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
    </domain-config>
</network-security-config>
