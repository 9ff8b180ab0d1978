<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#000000" android:pathData="M0,108V96L24,76L38,66L46,52L52,43L57,46L61,57L70,68L84,78L108,94V108Z" />
    <path android:fillColor="#000000" android:pathData="M51.4,28h1.2v11h-1.2ZM52,38.4a1.7,1.7 0,1 1,-0.01,0ZM56.4,28h12a1.6,1.6 0,0 1,0,3.2h-12a1.6,1.6 0,0 1,0,-3.2ZM56,33.4h7a1.2,1.2 0,0 1,0,2.4h-7a1.2,1.2 0,0 1,0,-2.4Z" />
</vector>
