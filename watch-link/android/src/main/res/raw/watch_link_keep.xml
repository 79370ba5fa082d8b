<!-- Only Google Play services reads this array, so the resource shrinker would remove it. -->
<resources
  xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@array/android_wear_capabilities" />
