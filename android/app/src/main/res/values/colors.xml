<?xml version="1.0" encoding="utf-8"?>
<!-- These values mirror src/shared/theme/themes.ts. -->
<resources>
    <color name="background">#F7F6FB</color>
    <color name="brand_start">#7A3FD8</color>
    <color name="brand_center">#1F6FD0</color>
    <color name="brand_end">#8A5CDB</color>
    <color name="brand_tile">#47141046</color>
    <color name="accent">#0F68BD</color>
    <color name="accent_tint">#E4F1FD</color>
    <color name="danger">#C21B2B</color>
    <color name="danger_tint">#FEE9E9</color>
    <color name="warning">#A14B00</color>
    <color name="warning_tint">#FFF0DE</color>
    <color name="success">#00735F</color>
    <color name="success_tint">#DFF6F1</color>
</resources>
