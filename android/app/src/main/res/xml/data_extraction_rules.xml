<!--
  Only the databases: markers, tracks and settings. Packs and the copied name index
  would pass 25 MB, at which Android stops backing up anything.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
    </device-transfer>
</data-extraction-rules>
