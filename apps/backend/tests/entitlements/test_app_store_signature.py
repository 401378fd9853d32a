from datetime import UTC, datetime, timedelta

import jwt
import pytest
from hypothesis import given
from hypothesis import strategies as st

from evenstep.entitlements.app_store_signature import decode_signed_payload
from evenstep.entitlements.store_api import StorePayload
from evenstep.entitlements.verifier import InvalidReceiptError
from tests.entitlements.certificate_chain import LEAF_OID, CertificateChain, Signer

PAYLOAD = {"productId": "monthly"}
THREE_YEARS_AGO = datetime.now(UTC) - timedelta(days=3 * 365)


class Payload(StorePayload):
    product_id: str


def decode_product_id(jws, chain):
    return decode_signed_payload(jws, chain.root.certificate, Payload).product_id


def assert_rejected(jws, chain):
    with pytest.raises(InvalidReceiptError):
        decode_product_id(jws, chain)


def test_accepts_payload_signed_under_the_trusted_root():
    chain = CertificateChain()

    assert decode_product_id(chain.sign_payload(PAYLOAD), chain) == "monthly"


def test_rejects_chain_that_supplies_its_own_root():
    assert_rejected(CertificateChain().sign_payload(PAYLOAD), CertificateChain())


def test_rejects_payload_altered_after_signing():
    chain = CertificateChain()
    header, _, signature = chain.sign_payload(PAYLOAD).split(".")
    _, other_payload, _ = chain.sign_payload({"productId": "yearly"}).split(".")

    assert_rejected(f"{header}.{other_payload}.{signature}", chain)


@pytest.mark.parametrize("missing_oid", ["leaf_oid", "intermediate_oid"])
def test_rejects_certificate_without_the_app_store_extension(missing_oid):
    chain = CertificateChain(**{missing_oid: None})

    assert_rejected(chain.sign_payload(PAYLOAD), chain)


def test_rejects_leaf_that_the_intermediate_did_not_issue():
    chain = CertificateChain()
    chain.leaf = Signer(
        "Test leaf", valid_at=datetime.now(UTC), issuer=chain.root, oid=LEAF_OID, is_ca=False
    )

    assert_rejected(chain.sign_payload(PAYLOAD), chain)


def test_rejects_header_with_two_certificates():
    chain = CertificateChain()

    assert_rejected(chain.sign_payload(PAYLOAD, signers=[chain.leaf, chain.intermediate]), chain)


def test_accepts_certificates_that_expired_after_signing():
    chain = CertificateChain(valid_at=THREE_YEARS_AGO)
    jws = chain.sign_payload(PAYLOAD, signed_at=THREE_YEARS_AGO)

    assert decode_product_id(jws, chain) == "monthly"


def test_rejects_certificates_that_expired_before_signing():
    chain = CertificateChain(valid_at=THREE_YEARS_AGO)

    assert_rejected(chain.sign_payload(PAYLOAD), chain)


def test_rejects_unsigned_payload():
    chain = CertificateChain()
    signed = jwt.decode_complete(chain.sign_payload(PAYLOAD), options={"verify_signature": False})

    unsigned = jwt.encode(signed["payload"], None, "none", {"x5c": signed["header"]["x5c"]})

    assert_rejected(unsigned, chain)


@given(data=st.data(), inserted_text=st.text(min_size=1, max_size=4))
def test_rejects_corrupted_jws_without_another_exception(data, inserted_text):
    chain = CertificateChain()
    jws = chain.sign_payload(PAYLOAD)
    index = int(data.draw(st.floats(0, 1)) * jws.rindex("."))

    assert_rejected(jws[:index] + inserted_text + jws[index:], chain)
