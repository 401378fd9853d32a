"""Sample files, and the requests that upload and download them."""

from io import BytesIO

from tests.support.changes import build_change

BODY = bytes(range(256)) * 4
JPEG = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00" + BODY
PNG = b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR" + BODY
M4A = b"\x00\x00\x00\x1cftypM4A \x00\x00\x00\x00M4A mp42isom" + BODY
MP4 = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00isommp42" + BODY
WEBM = b"\x1a\x45\xdf\xa3\x9f\x42\x86\x81\x01\x42\x82\x84webm" + BODY


def push_attachment(device, record_id=None, **data):
    attachment = build_change("attachment", record_id, **data)
    assert device.push(attachment)[0]["status"] == "applied"
    return attachment


def post_file(device, attachment, content=JPEG, file_name="photo.jpg"):
    form = {"attachmentId": attachment["id"], "file": (BytesIO(content), file_name, "image/jpeg")}
    return device.post("/media", data=form)


def get_file(device, media_id, **headers):
    return device.get(f"/media/{media_id}", headers=headers, buffered=True)
