import json
import os

import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from evenstep.entitlements.settings import create_receipt_verifiers
from evenstep.entitlements.verifier import Store
from tests.entitlements.store_stubs import (
    APP_ID,
    APP_STORE_API_KEY,
    PURCHASE_TOKEN,
    SERVICE_ACCOUNT_KEY,
)


def serialize_key(private_key):
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture(autouse=True)
def environment(monkeypatch, tmp_path, httpserver, app_store):
    service_account = {
        "client_email": "billing@example.com",
        "private_key": serialize_key(SERVICE_ACCOUNT_KEY),
        "token_uri": httpserver.url_for("/token"),
    }
    (tmp_path / "account.json").write_text(json.dumps(service_account))
    (tmp_path / "key.p8").write_text(serialize_key(APP_STORE_API_KEY))
    (tmp_path / "root.cer").write_bytes(app_store.chain.root.certificate.public_bytes(Encoding.DER))
    variables = {
        "APP_STORE_BUNDLE_ID": APP_ID,
        "APP_STORE_ISSUER_ID": "issuer-id",
        "APP_STORE_KEY_ID": "key-id",
        "APP_STORE_PRIVATE_KEY_FILE": str(tmp_path / "key.p8"),
        "APP_STORE_ROOT_CERTIFICATE_FILE": str(tmp_path / "root.cer"),
        "APP_STORE_API_URL": httpserver.url_for("/production"),
        "APP_STORE_SANDBOX_API_URL": httpserver.url_for("/sandbox"),
        "PLAY_STORE_PACKAGE_NAME": APP_ID,
        "PLAY_STORE_SERVICE_ACCOUNT_FILE": str(tmp_path / "account.json"),
        "PLAY_STORE_API_URL": httpserver.url_for("/play"),
    }
    monkeypatch.setattr(os, "environ", variables)
    return variables


def test_configured_app_store_verifies_a_receipt(app_store):
    app_store.set_subscription()

    verifier = create_receipt_verifiers()[Store.APP_STORE]

    assert verifier.verify_receipt(app_store.sign_transaction()).is_active


def test_configured_play_store_verifies_a_receipt(play_store):
    play_store.set_purchase()

    verifier = create_receipt_verifiers()[Store.PLAY_STORE]

    assert verifier.verify_receipt(PURCHASE_TOKEN).is_active


def test_empty_variables_configure_no_store(environment):
    environment.update(dict.fromkeys(environment, ""))

    assert create_receipt_verifiers() == {}


def test_product_ids_are_a_comma_separated_list(environment):
    environment["PREMIUM_PRODUCT_IDS"] = " monthly, yearly,"

    assert create_receipt_verifiers()[Store.APP_STORE].product_ids == {"monthly", "yearly"}


def test_incomplete_configuration_names_the_missing_variable(environment):
    del environment["APP_STORE_KEY_ID"]

    with pytest.raises(SystemExit, match="APP_STORE_KEY_ID"):
        create_receipt_verifiers()


@pytest.mark.parametrize(
    ("variable", "wrong_file_name"),
    [
        ("APP_STORE_PRIVATE_KEY_FILE", "root.cer"),
        ("APP_STORE_ROOT_CERTIFICATE_FILE", "key.p8"),
        ("PLAY_STORE_SERVICE_ACCOUNT_FILE", "key.p8"),
    ],
)
def test_file_of_wrong_format_names_its_variable(environment, tmp_path, variable, wrong_file_name):
    environment[variable] = str(tmp_path / wrong_file_name)

    with pytest.raises(SystemExit, match=variable):
        create_receipt_verifiers()
