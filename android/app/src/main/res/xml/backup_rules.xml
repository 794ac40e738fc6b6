<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the database of events and settings is backed up. -->
<full-backup-content>
    <include domain="database" path="async-storage/databases/divo" />
</full-backup-content>
