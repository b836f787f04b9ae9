<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="ground">#FBF4E9</color>
    <color name="terracotta">#B0411D</color>
</resources>
