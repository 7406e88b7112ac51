<?xml version="1.0" encoding="utf-8"?>
<!-- These values mirror src/shared/theme/themes.ts. -->
<resources>
    <color name="background">#12102B</color>
    <color name="brand_start">#4B2596</color>
    <color name="brand_center">#164C96</color>
    <color name="brand_end">#53379B</color>
    <color name="brand_tile">#520C0A28</color>
    <color name="accent">#6DB9FF</color>
    <color name="accent_tint">#1B3158</color>
    <color name="danger">#FF9A9A</color>
    <color name="danger_tint">#47203A</color>
    <color name="warning">#FFB866</color>
    <color name="warning_tint">#43302E</color>
    <color name="success">#4FD8BC</color>
    <color name="success_tint">#153C47</color>
</resources>
