class ConsoleMailer:
    """Prints sign-in codes instead of sending them, and keeps the last one for each address."""

    def __init__(self) -> None:
        self.last_codes: dict[str, str] = {}

    def send_sign_in_code(self, email: str, code: str) -> None:
        self.last_codes[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)
