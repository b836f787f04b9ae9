<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#1B1512</color>
</resources>
