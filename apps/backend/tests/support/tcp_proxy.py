import socket
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        if self.server.fault == "down":
            return
        with socket.create_connection(self.server.target) as upstream:
            self.server.connections += [self.request, upstream]
            Thread(target=self.forward_data, args=(upstream, self.request), daemon=True).start()
            self.forward_data(self.request, upstream)

    def forward_data(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                if self.server.fault != "unresponsive":
                    destination.sendall(data)
            destination.shutdown(socket.SHUT_RDWR)


class TcpProxy(ThreadingTCPServer):
    """Forwards a loopback port to `target`, so that a test can cut off a shared service."""

    daemon_threads = True

    def __init__(self, target):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.target = target
        self.port = self.server_address[1]
        self.fault = None
        self.connections = []

    def __enter__(self):
        Thread(target=self.serve_forever, args=(0.05,), daemon=True).start()
        return self

    def __exit__(self, *_):
        self.shutdown()
        self.server_close()

    @contextmanager
    def inject_fault(self, fault):
        """Close connections while `fault` is "down"; discard data while it is "unresponsive"."""
        self.fault = fault
        while fault == "down" and self.connections:
            with suppress(OSError):
                self.connections.pop().shutdown(socket.SHUT_RDWR)
        try:
            yield
        finally:
            self.fault = None
