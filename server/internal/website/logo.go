package website

import (
	"bytes"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/pdf"
	"tallyvan/internal/queries"
)

const maxLogoSize = 15 << 20

func (s *server) serveLogo(r *request) error {
	filePath := r.session.Organisation.LogoFileName
	if filePath == nil {
		return apperror.NewNotFound("logo")
	}
	content, err := s.Files.Read(*filePath)
	if errors.Is(err, fs.ErrNotExist) {
		return apperror.NewNotFound("logo")
	}
	if err != nil {
		return fmt.Errorf("read logo %s: %w", *filePath, err)
	}
	r.writer.Header().Set("Content-Type", "image/png")
	_, err = bytes.NewReader(content).WriteTo(r.writer)
	return err
}

// uploadLogo leaves the previous file in place, because a database restored to an earlier time refers to it.
func (s *server) uploadLogo(r *request) error {
	var content bytes.Buffer
	if _, err := r.copyUpload(&content, "logo", maxLogoSize); err != nil {
		return err
	}
	logo, err := pdf.NormaliseLogo(bytes.NewReader(content.Bytes()))
	if errors.Is(err, pdf.ErrInvalidLogo) {
		return apperror.NewValidation("logo", "Choose a PNG or JPEG image of up to 25 megapixels.")
	}
	if err != nil {
		return err
	}
	filePath := fmt.Sprintf("%s/logos/%x.png", r.session.Organisation.ID, sha256.Sum256(logo))
	if _, err := s.Files.Save(filePath, bytes.NewReader(logo)); err != nil {
		return err
	}
	return s.saveLogoPath(r, &filePath)
}

func (s *server) removeLogo(r *request) error {
	return s.saveLogoPath(r, nil)
}

func (s *server) saveLogoPath(r *request, filePath *string) error {
	err := s.write(r, func(tx *database.Tx) error {
		return tx.UpdateLogoFileName(r.Context(), queries.UpdateLogoFileNameParams{LogoFileName: filePath, Now: tx.Now})
	})
	return r.redirectUnless(err, "/business?notice=saved")
}
