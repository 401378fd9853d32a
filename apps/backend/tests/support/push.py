TOKEN = "device-token"
REGISTRATION = {
    "token": TOKEN,
    "platform": "ios",
    "timeZone": "UTC",
    "lastScheduledDate": "2027-03-01",
}
DUE_AT = "2027-03-02T09:00Z"


def register_token(device, **overrides):
    return device.post("/push-token", json=REGISTRATION | overrides)
