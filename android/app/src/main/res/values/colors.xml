<resources>
    <color name="launch_background">#070C24</color>
</resources>
