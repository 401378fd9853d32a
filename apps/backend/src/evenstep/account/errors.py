from evenstep.errors import ApiError


class AccountDeletedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "account_deleted", "The account has been deleted.")
