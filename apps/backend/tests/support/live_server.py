"""Clients of a server that runs in another process."""

import json

import httpx
import websocket

RECORDS_CHANGED_PACKET = '42["records_changed"]'


def create_http_client(server, device):
    headers = {"Authorization": f"Bearer {device.token}"}
    return httpx.Client(base_url=server.url, headers=headers, timeout=20, trust_env=False)


def open_websocket(server):
    url = f"{server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, timeout=20, http_no_proxy=["127.0.0.1"])
    connection.recv()
    return connection


def send_handshake(connection, auth):
    """Send Socket.IO's CONNECT packet, and return the payload of the reply."""
    connection.send(f"40{json.dumps(auth)}")
    return json.loads(connection.recv()[2:])


def receive_packet(connection, timeout_seconds):
    connection.settimeout(timeout_seconds)
    try:
        return connection.recv()
    except websocket.WebSocketTimeoutException:
        return None
