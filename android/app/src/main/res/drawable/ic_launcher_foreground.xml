<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group android:translateX="18" android:translateY="18">
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M32,51C19,42.5 12,35.5 12,26.5C12,20 16.8,15.5 22.5,15.5c4,0 7.5,2.2 9.5,5.7c2,-3.5 5.5,-5.7 9.5,-5.7C47.2,15.5 52,20 52,26.5C52,35.5 45,42.5 32,51Z M30.25,27a1.75,1.75 0 0 1 3.5,0v8.77l3.01,-3.01a1.75,1.75 0 0 1 2.48,2.48l-6,6a1.75,1.75 0 0 1 -2.48,0l-6,-6a1.75,1.75 0 0 1 2.48,-2.48l3.01,3.01Z" />
  </group>
</vector>
