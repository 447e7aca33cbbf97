<!-- react-native-view-shot writes to whichever cache has more space, and the provider built into
     react-native-share covers only the internal one. -->
<paths>
    <cache-path name="cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
