<resources>
    <color name="background">#0F1512</color>
    <color name="primary">#C9F26B</color>
</resources>
