import pytest

from evenstep.entitlements.verifier import Store
from tests.entitlements.store_stubs import AppStoreStub, PlayStoreStub


@pytest.fixture
def app_store(httpserver, services):
    """Replace the fake App Store verifier with the real one, connected to a loopback stub."""
    stub = AppStoreStub(httpserver)
    services.receipt_verifiers[Store.APP_STORE] = stub.verifier
    return stub


@pytest.fixture
def play_store(httpserver, services):
    """Replace the fake Google Play verifier with the real one, connected to a loopback stub."""
    stub = PlayStoreStub(httpserver)
    services.receipt_verifiers[Store.PLAY_STORE] = stub.verifier
    return stub
