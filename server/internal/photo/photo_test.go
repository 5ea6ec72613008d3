package photo_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/gif"
	"image/jpeg"
	"net/http"
	"path/filepath"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/photo"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

type fixture struct {
	*apitest.Server
	jobID string
	png   []byte
}

func newFixture(t *testing.T) fixture {
	server := apitest.Start(t)
	jobID := server.Organisation.CreateJob(server.Organisation.CreateClient(), server.Organisation.Technician)
	return fixture{server, jobID.String(), apitest.EncodePNG(t, 800, 200)}
}

func (f fixture) countFiles(t *testing.T) int {
	paths, err := filepath.Glob(filepath.Join(f.Config.UploadDirectory, "*", "photos", "*"))
	require.NoError(t, err)
	return len(paths)
}

func (f fixture) getThumbnail(t *testing.T, photoID string) image.Image {
	thumbnail, err := jpeg.Decode(bytes.NewReader(f.Owner.Get("/photos/" + photoID + "?size=thumbnail").Body))
	require.NoError(t, err)
	return thumbnail
}

func TestUploadIsTypedByContentAndListedOnItsJob(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := uuid.NewString()

	uploaded := f.Technician.UploadPhoto(f.jobID, f.png, map[string]string{"id": id, "createdAt": "2025-03-09T15:00:00Z"}).Expect(http.StatusCreated)

	require.Equal(t, object{
		"id": id, "jobId": f.jobID, "uploadedBy": f.Technician.MemberID.String(), "contentType": "image/png",
		"width": 800.0, "height": 200.0, "createdAt": "2025-03-09T15:00:00.000Z",
	}, uploaded)
	require.Equal(t, []object{uploaded}, f.Owner.Get("/jobs/"+f.jobID).Expect(http.StatusOK).GetList("photos"))
}

func TestFullSizeIsTheUploadedFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.Technician.UploadPhoto(f.jobID, f.png, nil).Expect(http.StatusCreated).GetID()

	response := f.Owner.Get("/photos/" + id)

	require.Equal(t, f.png, response.Body)
	require.Equal(t, "image/png", response.Header.Get("Content-Type"))
}

func TestThumbnailKeepsTheAspectRatioOnWhite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	thumbnail := f.getThumbnail(t, f.Technician.UploadPhoto(f.jobID, f.png, nil).Expect(http.StatusCreated).GetID())

	red, _, _, _ := thumbnail.At(0, 0).RGBA()
	require.Equal(t, image.Pt(400, 100), thumbnail.Bounds().Size())
	require.EqualValues(t, 0xffff, red)
}

func TestRotatedJPEGIsMeasuredAndShownUpright(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var landscape bytes.Buffer
	require.NoError(t, jpeg.Encode(&landscape, image.NewGray(image.Rect(0, 0, 60, 40)), nil))
	// An APP1 segment whose only EXIF tag is Orientation = 6, a quarter turn.
	exif := "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

	uploaded := f.Technician.UploadPhoto(f.jobID, slices.Insert(landscape.Bytes(), 2, []byte(exif)...), nil).Expect(http.StatusCreated)

	require.Subset(t, uploaded, object{"contentType": "image/jpeg", "width": 40.0, "height": 60.0})
	require.Equal(t, image.Pt(40, 60), f.getThumbnail(t, uploaded.GetID()).Bounds().Size())
}

func TestRepeatedUploadKeepsTheFirstPhotoAndNoExtraFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	textParts := map[string]string{"id": uuid.NewString()}
	first := f.Technician.UploadPhoto(f.jobID, f.png, textParts).Expect(http.StatusCreated)

	second := f.Technician.UploadPhoto(f.jobID, apitest.EncodePNG(t, 5, 5), textParts).Expect(http.StatusCreated)

	require.Equal(t, first, second)
	require.Equal(t, f.png, f.Owner.Get("/photos/"+first.GetID()).Body)
	require.Equal(t, 2, f.countFiles(t))
}

func TestIDOfAnotherJobsPhotoIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.Owner.UploadPhoto(f.CreateJobRecords(f.Admin).JobID, f.png, nil).Expect(http.StatusCreated).GetID()

	f.Owner.UploadPhoto(f.jobID, f.png, map[string]string{"id": id}).ExpectError(http.StatusConflict, "conflict")
	f.Technician.UploadPhoto(f.jobID, f.png, map[string]string{"id": id}).ExpectError(http.StatusNotFound, "not_found")
}

func TestUnusableFileIsRefusedAndNotKept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 2, 2)), nil))
	// The header is rewritten to declare 60,000 x 60,000 pixels, with a matching checksum.
	huge := slices.Clone(f.png)
	binary.BigEndian.PutUint32(huge[16:], 60000)
	binary.BigEndian.PutUint32(huge[20:], 60000)
	binary.BigEndian.PutUint32(huge[29:], crc32.ChecksumIEEE(huge[12:29]))

	for name, testCase := range map[string]struct {
		content []byte
		message string
	}{
		"no file":   {nil, "Choose a photo."},
		"empty":     {[]byte{}, "That file isn't a JPEG or PNG photo."},
		"HTML":      {[]byte("<html></html>"), "That file isn't a JPEG or PNG photo."},
		"GIF":       {animation.Bytes(), "That file isn't a JPEG or PNG photo."},
		"truncated": {f.png[:len(f.png)/2], "That file isn't a JPEG or PNG photo."},
		"huge":      {huge, "A photo can have at most 25 megapixels."},
	} {
		require.Equal(t, testCase.message, f.Technician.UploadPhoto(f.jobID, testCase.content, nil).ExpectInvalid("file"), name)
	}
	require.Zero(t, f.countFiles(t))
}

func TestFileAboveTheSizeLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	refusal := f.Technician.UploadPhoto(f.jobID, make([]byte, photo.MaxByteCount+1), nil).ExpectError(http.StatusRequestEntityTooLarge, "too_large")

	require.Equal(t, "A photo can be at most 15 MB.", refusal["message"])
	require.Zero(t, f.countFiles(t))
}

func TestMalformedUploadIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := "/jobs/" + f.jobID + "/photos"

	f.Technician.UploadPhoto(f.jobID, f.png, map[string]string{"id": "first"}).ExpectInvalid("id")
	f.Technician.UploadPhoto(f.jobID, f.png, map[string]string{"caption": "Before"}).ExpectInvalid("file")
	f.Technician.Post(path, object{}).ExpectInvalid("")
	f.Technician.Send(http.MethodPost, path, http.Header{"Content-Type": {"multipart/form-data; boundary=b"}}, []byte("--b\r\nbroken")).ExpectInvalid("file")
	require.Zero(t, f.countFiles(t))
}

func TestPhotoOfAPreviousAssigneeReachesTheNewOneButNotThemselves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	colleague := f.AddMember("technician")
	f.Owner.Patch("/jobs/"+f.jobID, object{"assigneeId": colleague.MemberID}).Expect(http.StatusOK)
	cursor := colleague.GetSyncCursor()

	id := f.Technician.UploadPhoto(f.jobID, f.png, nil).Expect(http.StatusCreated).GetID()

	require.Equal(t, []string{id}, colleague.Sync(cursor).GetList("jobs")[0].Pluck("photos", "id"))
	colleague.Get("/photos/" + id).Expect(http.StatusOK)
	f.Technician.Get("/photos/"+id).ExpectError(http.StatusNotFound, "not_found")
}
