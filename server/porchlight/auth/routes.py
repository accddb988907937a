from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import (
    get_bearer_token,
    get_client_address,
    get_context,
    get_current_user_id,
    get_session,
    load_current_user,
)
from porchlight.auth import accounts, sessions, sign_in
from porchlight.auth.schemas import (
    CodeSentResponse,
    EndedSessionsResponse,
    RequestCodeBody,
    SessionResponse,
    UpdateUserBody,
    UserResponse,
    VerifyCodeBody,
)

sign_in_blueprint = create_blueprint("sign-in", is_public=True)
account_blueprint = create_blueprint("account")


@sign_in_blueprint.post("/auth/code", responses={200: CodeSentResponse})
def request_code(body: RequestCodeBody) -> CodeSentResponse:
    """E-mail a sign-in code."""
    sign_in.send_sign_in_code(get_session(), get_context(), body.email, get_client_address())
    return CodeSentResponse(expires_in_seconds=sign_in.CODE_LIFETIME.seconds)


@sign_in_blueprint.post("/auth/verify", responses={200: SessionResponse})
def verify_code(body: VerifyCodeBody) -> SessionResponse:
    """Exchange a sign-in code for a session token."""
    session = get_session()
    user = sign_in.verify_sign_in_code(session, get_context(), body.email, body.code, get_client_address())
    token = sessions.create_session_token(session, user.id)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


@account_blueprint.post("/auth/sign-out", responses={204: None})
def end_session() -> NoContent:
    """End this session token and close its socket."""
    sessions.end_session(get_session(), get_bearer_token())
    return NO_CONTENT


@account_blueprint.post("/auth/sign-out-others", responses={200: EndedSessionsResponse})
def end_other_sessions() -> EndedSessionsResponse:
    """End the user's other session tokens and close their sockets."""
    session_count = sessions.end_other_sessions(get_session(), get_current_user_id(), get_bearer_token())
    return EndedSessionsResponse(ended_session_count=session_count)


@account_blueprint.get("/me", responses={200: UserResponse})
def get_user() -> UserResponse:
    """Get the signed-in user."""
    return UserResponse.model_validate(load_current_user())


@account_blueprint.patch("/me", responses={200: UserResponse})
def update_user(body: UpdateUserBody) -> UserResponse:
    """Rename the signed-in user. Past unlock events keep the earlier name."""
    user = load_current_user()
    accounts.rename_user(get_session(), user, body.display_name)
    return UserResponse.model_validate(user)


@account_blueprint.delete("/me", responses={204: None})
def delete_account() -> NoContent:
    """Delete the signed-in user, who must own no home. Past unlock events keep the name."""
    accounts.delete_account(get_session(), load_current_user())
    return NO_CONTENT
