<resources>
    <color name="window_background">#0F172A</color>
    <color name="accent">#A5B4FC</color>
</resources>
