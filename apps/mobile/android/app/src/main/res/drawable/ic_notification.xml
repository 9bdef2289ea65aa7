<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M9.1,4.1 Q10,2.6 10.9,4.1 L14.6,11 L15.8,9.2 Q16.6,8.1 17.3,9.3 L22.4,18.5 Q23.1,20 21.5,20 L2.3,20 Q0.7,20 1.4,18.5 Z M10,6.1 L7.5,10.8 L8.9,11.9 L10,10.7 L11.1,11.9 L12.5,10.8 Z" />
</vector>
