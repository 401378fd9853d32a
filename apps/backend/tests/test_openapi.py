import json
from contextvars import Context

import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from evenstep.limiter import limiter
from evenstep.openapi import OPENAPI_PATH, build_document

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))


def test_committed_document_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_document()


@schema.parametrize()
@settings(max_examples=10, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_documented_response(case, app, device, monkeypatch):
    # Otherwise most generated requests would stop at 429.
    monkeypatch.setattr(limiter, "enabled", False)
    headers = {"Authorization": f"Bearer {device.token}"}

    response = Context().run(case.call, app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
