from ojeada.errors import InvalidInputError, PayloadTooLargeError


class PhotoTooLargeError(PayloadTooLargeError):
    code = "photo_too_large"
    message = "That photo is larger than 5 MB. Try another photo."


class ImageTooLargeError(PayloadTooLargeError):
    code = "photo_too_many_pixels"
    message = "That photo has more than 50 megapixels. Try another photo."


class InvalidImageError(InvalidInputError):
    code = "photo_unreadable"
    message = "That file is damaged, or isn't a JPEG, PNG or WebP image. Try another photo."


class HeicImageError(InvalidInputError):
    code = "photo_heic"
    message = "That photo is in HEIC format, which we can't read. Convert it to JPEG first."


class UnsafePhotoError(InvalidInputError):
    code = "photo_unsafe"
    message = "We can't make a lesson from that photo, and haven't kept it. Try another photo."


class NoObjectsError(InvalidInputError):
    code = "photo_no_objects"
    message = "We couldn't recognize anything in that photo. Try another photo, in good light."
