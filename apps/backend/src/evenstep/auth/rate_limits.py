"""Key functions for the sign-in rate limits. They run after request validation."""

import hmac
from ipaddress import IPv6Address, ip_address, ip_network

from flask import current_app, request
from werkzeug import Response

from evenstep.auth.schemas import CodeRequest


def get_email_key() -> str:
    """Return a keyed hash, so that neither Redis nor the limiter's log holds the address."""
    email = CodeRequest.model_validate(request.get_json()).email
    return hmac.digest(current_app.config["SECRET_KEY"].encode(), email.encode(), "sha256").hex()


def get_ip_key() -> str:
    """Return the client's address, or its /64 for IPv6, where one client owns the whole prefix."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return str(address)


def get_email_and_ip_key() -> str:
    return f"{get_email_key()}/{get_ip_key()}"


def is_unauthorized(response: Response) -> bool:
    return response.status_code == 401
