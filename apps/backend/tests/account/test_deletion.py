from evenstep.media.tasks import remove_deleted_media
from tests.support.changes import build_change
from tests.support.clients import get_error
from tests.support.operations import PopulatedAccount, dump_database, dump_files
from tests.support.sign_in import sign_in


def test_populated_account_stores_each_private_value(device):
    account = PopulatedAccount(device)

    assert account.find_private_values("".join(dump_database())) == account.private_values


def test_deletion_leaves_only_user_id_in_database(create_device):
    initial_rows = dump_database()
    device = PopulatedAccount(create_device()).device

    device.delete("/account")
    remove_deleted_media()

    assert dump_database() - initial_rows == {f"deleted_users ({device.user_id})"}


def test_deletion_leaves_no_file(device, settings):
    PopulatedAccount(device)

    device.delete("/account")
    remove_deleted_media()

    assert dump_files(settings.media_directory) == {}


def test_other_device_learns_of_deletion(device, create_device):
    second_device = create_device(device.email)
    device.delete("/account")

    response = second_device.post("/sync", json={"changes": [build_change("flare")]})

    assert get_error(response) == (401, "account_deleted")


def test_sign_in_after_deletion_creates_empty_account_with_new_id(client, device):
    device.push(build_change("flare"))
    device.delete("/account")

    session = sign_in(client, device.email)

    page = client.get("/sync", headers={"Authorization": f"Bearer {session['token']}"}).json
    assert session["userId"] != str(device.user_id)
    assert page["changes"] == []


def test_sign_in_after_deletion_does_not_revive_old_session(client, device):
    device.delete("/account")

    sign_in(client, device.email)

    assert device.get("/sync").json["code"] == "account_deleted"
