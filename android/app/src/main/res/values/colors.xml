<resources>
    <color name="accent">#FFC857</color>
    <color name="icon_background">#141417</color>
</resources>
