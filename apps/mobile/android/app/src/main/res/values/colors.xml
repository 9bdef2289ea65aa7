<resources>
    <color name="background">#FAF9F5</color>
    <color name="primary">#1F4D36</color>
</resources>
