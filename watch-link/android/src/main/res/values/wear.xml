<resources>
  <string-array name="android_wear_capabilities" translatable="false">
    <item>furrow_phone</item>
  </string-array>
</resources>
