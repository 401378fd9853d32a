"""Upload, download and removal of the files of attachments."""
