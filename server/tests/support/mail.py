import re


def extract_sign_in_code(mail_body):
    return re.search(r"\b\d{6}\b", mail_body)[0]
