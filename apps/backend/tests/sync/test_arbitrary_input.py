from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from evenstep.sync.schemas import PullResponse
from tests.support.changes import build_change_of_each_type, build_edit

scalars = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(),
    st.text(st.characters()),
    st.dates().map(str),
    st.datetimes(timezones=st.timezones()).map(lambda value: value.isoformat()),
)
json_values = st.recursive(
    scalars,
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=3,
)


@settings(suppress_health_check=list(HealthCheck))
@given(value=json_values)
def test_any_value_in_any_field_leaves_account_readable(create_device, value):
    device = create_device()
    changes = build_change_of_each_type(device.user_id)

    device.push(
        *(change | {field: value} for change in changes for field in change),
        *(build_edit(change, **{field: value}) for change in changes for field in change["data"]),
    )

    page = device.pull()
    assert PullResponse.model_validate(page).model_dump(mode="json") == page
