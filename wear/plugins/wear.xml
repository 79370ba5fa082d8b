<resources>
  <string-array name="android_wear_capabilities" translatable="false">
    <item>furrow_watch</item>
  </string-array>
</resources>
