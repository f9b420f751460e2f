import re

NEW_PASSWORD = "maple syrup on the porch"


def read_link_token(email):
    return re.search(r"https://api\.dormer\.example/public/account-links/(\S+)", email.text)[1]


def set_password_from_link(client, token, **values):
    return client.post(
        "/auth/account-links/password", json={"token": token, "password": NEW_PASSWORD} | values
    )
