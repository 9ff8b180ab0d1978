<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#1FB8B0" android:pathData="M0,108V74L16,68L29,56L42,68L66,66L78,54L92,67L108,74V108Z" />
    <path android:fillColor="#008B8B" android:pathData="M0,108V96L24,76L38,66L46,52L52,43L57,46L61,57L70,68L84,78L108,94V108Z" />
    <path android:fillColor="#00595C" android:pathData="M52,43L57,46L61,57L70,68L84,78L108,94V108H62L52,80L56,68L51,57Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M52,43L51,57L53.5,62.5L48.5,59L45,63L43,57.3L46,52Z" />
    <path android:fillColor="#BFEDEA" android:pathData="M52,43L57,46L61,57L63.5,60L58,58.5L53.5,62.5L51,57Z" />
    <path android:fillColor="#111827" android:pathData="M51.4,28h1.2v11h-1.2ZM52,38.4a1.7,1.7 0,1 1,-0.01,0ZM56.4,28h12a1.6,1.6 0,0 1,0,3.2h-12a1.6,1.6 0,0 1,0,-3.2ZM56,33.4h7a1.2,1.2 0,0 1,0,2.4h-7a1.2,1.2 0,0 1,0,-2.4Z" />
</vector>
