<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application>
    <!-- Google Play services binds this service, starting the process if necessary. -->
    <service
      android:name=".DataLayerListenerService"
      android:exported="true">
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.DATA_CHANGED" />
        <data android:scheme="wear" android:host="*" android:pathPrefix="/watch-link/" />
      </intent-filter>
      <intent-filter>
        <action android:name="com.google.android.gms.wearable.CAPABILITY_CHANGED" />
        <data android:scheme="wear" android:host="*" />
      </intent-filter>
    </service>
  </application>
</manifest>
