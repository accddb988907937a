from porchlight.api.blueprints import NO_CONTENT, NoContent, create_blueprint
from porchlight.api.request import get_current_user_id, get_session
from porchlight.guides import service
from porchlight.guides.schemas import GuideListResponse, GuidePath, GuideProgressResponse

blueprint = create_blueprint("guides")


@blueprint.get("/me/guides", responses={200: GuideListResponse})
def list_guides() -> GuideListResponse:
    """List every guide with the user's progress."""
    return GuideListResponse(items=service.list_guides(get_session(), get_current_user_id()))


@blueprint.post("/me/guides/<guide>/complete", responses={200: GuideProgressResponse})
def complete_guide(path: GuidePath) -> GuideProgressResponse:
    """Mark a guide as completed. Repeating the request changes nothing."""
    service.complete_guide(get_session(), get_current_user_id(), path.guide)
    return GuideProgressResponse(guide=path.guide, completed=True)


@blueprint.delete("/me/guides", responses={204: None})
def reset_guides() -> NoContent:
    """Delete the user's progress, so that each guide appears once more."""
    service.reset_guides(get_session(), get_current_user_id())
    return NO_CONTENT
